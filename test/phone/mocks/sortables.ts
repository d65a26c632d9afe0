// The library lays rows out in worklets, which Reanimated's mock cannot run. Browser tests drag.
jest.mock('react-native-sortables', () => {
  const React = jest.requireActual('react');
  return {
    Grid: ({ data, renderItem }) =>
      data.map((item, index) =>
        React.createElement(React.Fragment, { key: item.id }, renderItem({ item, index })),
      ),
    Handle: ({ children }) => children,
  };
});
