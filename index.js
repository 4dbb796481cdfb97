// First, because uuid and bcryptjs need crypto.getRandomValues.
import 'react-native-get-random-values';
import DateTimePicker from '@react-native-community/datetimepicker';
import { registerRootComponent } from 'expo';
import { CameraView } from 'expo-camera';
import { preventAutoHideAsync } from 'expo-splash-screen';
import PagerView from 'react-native-pager-view';
import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

preventAutoHideAsync();

const services = createDeviceServices();
const nativeViews = { CameraView, Pager: PagerView, TimePicker: DateTimePicker };

registerRootComponent(() => <App services={services} nativeViews={nativeViews} />);
