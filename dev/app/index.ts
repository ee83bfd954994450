import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevApp } from './src/DevApp';

registerRootComponent(DevApp);
