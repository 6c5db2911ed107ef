/** The open-source works that the app is built on, by license. */
export const LICENSES = [
  {
    name: 'MIT License',
    works: [
      'React and React Native © Meta Platforms, Inc. and affiliates',
      'Expo © 650 Industries, Inc.',
      'React Native Paper © Callstack',
      'Reanimated, Worklets, Gesture Handler and Screens © Software Mansion',
      'FlashList © Shopify Inc.',
      'Async Storage, Slider, react-native-svg, Safe Area Context, Keyboard Controller, Vector Icons, get-random-values, Zustand, Reselect, Zod, Day.js, i18n-js, Papa Parse and uuid © their authors',
    ],
  },
  { name: 'ISC License', works: ['d3-scale and d3-shape © Mike Bostock'] },
  { name: 'SIL Open Font License 1.1', works: ['Inter © The Inter Project Authors'] },
  { name: 'Apache License 2.0', works: ['Material Design Icons © Pictogrammers'] },
];
