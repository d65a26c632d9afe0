jest.mock('expo-audio', () => jest.requireActual('../fake-audio'));

jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react');
  class CameraView extends Component {
    componentDidMount() {
      this.props.onCameraReady();
    }
    render() {
      return null;
    }
  }
  CameraView.prototype.takePictureAsync = jest.fn();
  const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
  return { CameraView, Camera: { requestCameraPermissionsAsync } };
});

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

jest.mock('expo-mail-composer', () => ({
  isAvailableAsync: jest.fn(async () => true),
  composeAsync: jest.fn(async () => ({ status: 'sent' })),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
