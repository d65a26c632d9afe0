// These hooks render more views on a timer, which would fire outside `act`.
jest.mock('@/components/tasks/useListDrawProps', () => ({ useListDrawProps: () => ({}) }));
jest.mock('@/screens/shell/useCalendarPreload', () => ({ useCalendarPreload() {} }));
