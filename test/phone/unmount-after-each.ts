import { cleanupAsync } from '@testing-library/react-native/pure';

// Testing Library's own hook yields before it unmounts, so a timer could update outside `act`.
afterEach(cleanupAsync);
