// The entry point of debug builds, named in MainApplication.kt and AppDelegate.swift.
import 'react-native-get-random-values';
import { DevSettings, NativeModules } from 'react-native';
import { registerApp } from '../../registerApp';
import { createNativeServices } from '../../services/native/createNativeServices';
import { createSampleAlert } from '../sampleAlert';
import { getDevServerUrl } from './devServerUrl';

const { scriptURL } = NativeModules.SourceCode.getConstants();
const services = createNativeServices({ apiUrl: getDevServerUrl(scriptURL) });

DevSettings.addMenuItem('Emit sample alert', async () => {
  await services.push.register();
  await services.push.displayMessage(createSampleAlert());
});

registerApp(services);
