import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, FlatList, Text } from 'react-native';

import { Pager } from './Pager';

const { width } = Dimensions.get('window');

function buildPager(pageIndex: number, onPageChange = jest.fn()) {
  return (
    <Pager
      height="content"
      pages={['First', 'Second', 'Third']}
      pageIndex={pageIndex}
      onPageChange={onPageChange}
      renderPage={(page) => <Text>{page}</Text>}
    />
  );
}

function scrollToOffset(x: number) {
  fireEvent.scroll(screen.getByText('First'), {
    nativeEvent: {
      contentOffset: { x, y: 0 },
      contentSize: { width: 3 * width, height: 100 },
      layoutMeasurement: { width, height: 100 },
    },
  });
}

test('scrolling past half a page reports the next page', () => {
  const onPageChange = jest.fn();
  render(buildPager(0, onPageChange));

  scrollToOffset(0.6 * width);

  expect(onPageChange.mock.calls).toEqual([[1]]);
});

test('overscrolling before the first page reports nothing', () => {
  const onPageChange = jest.fn();
  render(buildPager(0, onPageChange));

  scrollToOffset(-0.6 * width);

  expect(onPageChange).not.toHaveBeenCalled();
});

test('a distant pageIndex scrolls without animation', () => {
  const scrollSpy = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  render(buildPager(0));

  screen.rerender(buildPager(2));

  expect(scrollSpy).toHaveBeenCalledWith({ offset: 2 * width, animated: false });
});

test('only the current page is exposed to screen readers', () => {
  render(buildPager(0));

  expect(screen.getAllByRole('text').map((page) => page.props.children)).toEqual(['First']);
});
