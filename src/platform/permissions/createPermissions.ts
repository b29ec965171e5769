import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Permissions } from '../../services/Permissions';
import { AndroidPermissions } from './AndroidPermissions';
import { iosPermissions } from './iosPermissions';

export function createPermissions(): Permissions {
  return Platform.OS === 'ios'
    ? iosPermissions
    : new AndroidPermissions(createAsyncStorage('blockedPermissions'));
}
