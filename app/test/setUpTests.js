import { configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// Jest has no layout engine, and FlashList renders no row until it has measured its container.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 70 }),
  };
});

// The sortable list needs the native tag of its scroll view, which Jest's mock lacks.
ScrollView.prototype.getScrollableNode = () => 1;

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
