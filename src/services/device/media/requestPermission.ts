import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import type { PermissionName } from './MediaServices';

const permissions = {
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  photos: { get: getMediaLibraryPermissionsAsync, request: requestMediaLibraryPermissionsAsync },
};

/** A granted permission is not requested again, because a request can pause the Android activity. */
export async function requestPermission(name: PermissionName): Promise<boolean> {
  const { get, request } = permissions[name];
  return (await get()).granted || (await request()).granted;
}
