import { appendTags } from './tagList';

test.each([
  [[' Rum '], ['Gin', 'Rum']],
  [['GIN'], ['Gin']],
  [['  '], ['Gin']],
  [
    ['Rum', 'rum'],
    ['Gin', 'Rum'],
  ],
])('appendTags adds %j to ["Gin"] as %j', (newTags, expectedTags) => {
  expect(appendTags(['Gin'], newTags)).toEqual(expectedTags);
});
