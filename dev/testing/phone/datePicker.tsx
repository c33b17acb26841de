import { View } from 'react-native';

/** iOS shows its picker as a view; Android opens a dialog. `pick` in `hands.ts` answers both. */
export const nativeModule = {
  __esModule: true,
  default: (props) => <View testID="system picker" {...props} />,
  DateTimePickerAndroid: { open: jest.fn() },
};
