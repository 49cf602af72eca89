import { fireEvent, render, screen } from '@testing-library/react-native';

import { PdfViewer } from './PdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

const listeners = { onLoad: jest.fn(), onPageChange: jest.fn(), onError: jest.fn() };

function renderViewer() {
  render(<PdfViewer uri="file:///will.pdf" label="Pages" scale={2} {...listeners} />);
  return screen.getByLabelText('Pages');
}

it('shows the file at the given scale', () => {
  expect(renderViewer().props).toMatchObject({ source: { uri: 'file:///will.pdf' }, scale: 2 });
});

it('reports the page count', () => {
  fireEvent(renderViewer(), 'loadComplete', 7, '/will.pdf');

  expect(listeners.onLoad).toHaveBeenCalledWith(7);
});

it('reports the page number', () => {
  fireEvent(renderViewer(), 'pageChanged', 2, 7);

  expect(listeners.onPageChange).toHaveBeenCalledWith(2);
});

it('reports a file that cannot be read', () => {
  renderViewer().props.onError(new Error('Load pdf failed'));

  expect(listeners.onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
