const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Xiaomi's system inverts a light app in dark mode, whatever `userInterfaceStyle` says, unless its theme refuses. */
module.exports = function withoutForcedDark(config) {
  return withAndroidStyles(config, (styles) => {
    styles.modResults = AndroidConfig.Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:forceDarkAllowed',
      value: 'false',
      targetApi: '29',
    });
    return styles;
  });
};
