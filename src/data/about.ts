export const APP_VERSION = '1.0.0';

/** The dependencies of package.json, by SPDX licence identifier. */
export const PACKAGES_BY_LICENCE: Record<string, string[]> = {
  MIT: [
    '@hookform/resolvers',
    '@react-native-community/netinfo',
    '@react-navigation/bottom-tabs',
    '@react-navigation/native',
    '@shopify/react-native-skia',
    '@tanstack/react-query',
    'axios',
    'fast-xml-parser',
    'i18next',
    'papaparse',
    'react',
    'react-hook-form',
    'react-i18next',
    'react-native',
    'react-native-background-fetch',
    'react-native-gesture-handler',
    'react-native-localize',
    'react-native-mmkv',
    'react-native-nitro-modules',
    'react-native-popover-view',
    'react-native-reanimated',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-svg',
    'react-native-toast-message',
    'react-native-worklets',
    'yup',
  ],
  'Apache-2.0': ['@notifee/react-native', 'fuse.js'],
  ISC: ['d3-scale', 'd3-shape', 'intl-pluralrules', 'lucide-react-native'],
};

/** Shipped components that are not npm dependencies. */
export const COMPONENTS_BY_LICENCE: Record<string, string[]> = {
  'OFL-1.1': ['Montserrat'],
  'BSD-3-Clause': ['Skia', 'MMKV'],
  'Apache-2.0': ['Gson'],
};
