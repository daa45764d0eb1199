import { render, screen } from '@testing-library/react-native';
import { ListCell } from './ListCell';

const EVENT = { nativeEvent: { layout: { width: 390, height: 80 } } };

/** Returns a function that delivers an event measured during the first render. */
function renderCell(onLayout: jest.Mock) {
  render(<ListCell testID="cell" onLayout={onLayout} />);
  const handleLayout = screen.getByTestId('cell').props.onLayout;
  return () => handleLayout(EVENT);
}

it('drops a layout event that arrives after its removal', () => {
  const onLayout = jest.fn();
  const deliverEvent = renderCell(onLayout);
  screen.unmount();

  deliverEvent();

  expect(onLayout).not.toHaveBeenCalled();
});

it('passes a layout event to the new handler after it is recycled', () => {
  const onLayout = jest.fn();
  const deliverEvent = renderCell(jest.fn());
  screen.rerender(<ListCell onLayout={onLayout} />);

  deliverEvent();

  expect(onLayout).toHaveBeenCalledWith(EVENT);
});
