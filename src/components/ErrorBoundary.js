import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredScreen } from './CenteredScreen';
import { Button, IconTile, StateCard } from './ui';

/** Shown outside the navigator, when the app cannot render or cannot read the device's storage. */
export function FailureView({ onRetry }) {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <StateCard
        illustration={<IconTile icon="construct" isLarge />}
        title={t('failure.title')}
        message={t('failure.message')}
      >
        <Button label={t('failure.action')} onPress={onRetry} />
      </StateCard>
    </CenteredScreen>
  );
}

/** Remounts its children after a render error. The store is above it, so no record is lost. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <FailureView onRetry={() => this.setState({ hasError: false })} />;
  }
}
