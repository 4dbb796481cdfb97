import DateTimePicker from '@react-native-community/datetimepicker';
import { CameraView } from 'expo-camera';
import { ScrollPager } from './ScrollPager';

export { createDeviceServices as createServices } from '../src/services/createDeviceServices';

export const scenario = { name: process.env.EXPO_PUBLIC_SCENARIO };

export const nativeViews = { CameraView, Pager: ScrollPager, TimePicker: DateTimePicker };
