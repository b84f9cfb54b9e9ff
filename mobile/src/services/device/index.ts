import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import * as ExpoHaptics from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';

import type { Haptics, Services } from '../types';
import { cipher } from './cipher';
import { contactPicker } from './contactPicker';
import { fileSharer } from './fileSharer';
import { pushGateway, systemNotifications } from './notifications';
import { secretStore } from './secretStore';
import { foreground, network } from './signals';

const { ImpactFeedbackStyle, NotificationFeedbackType } = ExpoHaptics;

const haptics: Haptics = {
  notifySuccess: () => void ExpoHaptics.notificationAsync(NotificationFeedbackType.Success),
  notifyError: () => void ExpoHaptics.notificationAsync(NotificationFeedbackType.Error),
  playImpact: () => void ExpoHaptics.impactAsync(ImpactFeedbackStyle.Medium),
  playSelection: () => void ExpoHaptics.selectionAsync(),
};

/** The services that need no setting. */
export const deviceServices: Omit<Services, 'apiUrl' | 'crashReporter'> = {
  appVersion: Constants.expoConfig?.version ?? '',
  clock: { now: () => new Date() },
  http: { adapter: getAdapter('xhr'), fetchStream: (url, options) => fetch(url, options) },
  network,
  foreground,
  secretStore,
  keyValueStore: AsyncStorage,
  cipher,
  pushGateway,
  systemNotifications,
  fileSharer,
  textSharer: { shareText: async (message) => void (await Share.share({ message })) },
  urlOpener: { openUrl: async (url) => void (await openURL(url)), openSettings },
  contactPicker,
  haptics,
};
