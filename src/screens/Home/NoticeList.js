import { Children, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';

const INITIAL_COUNT = 2;
const PAGE_SIZE = 20;

/** Shows the first of its notices, and a button for more. */
export function NoticeList({ children }) {
  const { t } = useTranslation('home');
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const notices = Children.toArray(children);

  return (
    <>
      {notices.slice(0, visibleCount)}
      {notices.length > visibleCount && (
        <Button
          variant="link"
          isCompact
          trailingIcon="chevron-down"
          label={t('moreWarnings', { count: notices.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
