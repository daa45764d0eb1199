// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { registerApp } from './registerApp';
import { readBuildConfig } from './services/native/buildConfig';
import { createNativeServices } from './services/native/createNativeServices';

registerApp(createNativeServices(readBuildConfig()));
