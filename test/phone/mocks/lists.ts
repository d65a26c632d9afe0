// The real hook changes its result on a timer, which would update a list outside `act`.
jest.mock('@/components/tasks/useListDrawProps', () => ({ useListDrawProps: () => ({}) }));
