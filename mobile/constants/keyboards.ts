import { Platform } from 'react-native';

// The numeric keypads of iOS have no minus sign.
export const DEGREES_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
