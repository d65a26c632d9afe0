import { render, screen } from '@testing-library/react-native';

import { Icon } from '@/components/ui/Icon';

import { CategoryMarkers } from './CategoryMarkers';

const WORK = { icon: 'briefcase-outline', color: '#175CD3' };

function renderIcons(markers) {
  render(<CategoryMarkers markers={markers} />);
  return screen.UNSAFE_getAllByType(Icon).map((icon) => icon.props);
}

test('a marker has the color of its category', () => {
  expect(renderIcons([{ category: WORK, status: 'open' }])).toMatchObject([
    { labelColor: WORK.color },
  ]);
});

test.each([
  ['garden', 'G'],
  ['🌱 Seeds', '🌱'],
])('the category "%s" with the default icon has the marker %s', (name, expected) => {
  const category = { ...WORK, name, icon: 'folder-outline' };
  render(<CategoryMarkers markers={[{ category, status: 'open' }]} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ['open', 'briefcase'],
  ['projected', 'briefcase-outline'],
  ['done', 'briefcase-outline'],
])('the marker for %s tasks is %s', (status, expected) => {
  expect(renderIcons([{ category: WORK, status }])).toMatchObject([{ name: expected }]);
});

test('tasks with no category have a round marker', () => {
  expect(renderIcons([{ status: 'open' }])).toMatchObject([{ name: 'ellipse' }]);
});

test('a plus sign replaces the markers after the third', () => {
  const icons = renderIcons(Array(5).fill({ category: WORK, status: 'open' }));

  expect(icons.map(({ name }) => name)).toEqual(['briefcase', 'briefcase', 'briefcase', 'add']);
});
