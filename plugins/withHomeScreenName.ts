import {
  AndroidConfig,
  type ConfigPlugin,
  withInfoPlist,
  withStringsXml,
} from 'expo/config-plugins';

/** Labels the icon with `name`, because home screens truncate the app's full name. */
const withHomeScreenName: ConfigPlugin<{ name: string }> = (config, { name }) => {
  const iosConfig = withInfoPlist(config, (mod) => {
    mod.modResults.CFBundleDisplayName = name;
    return mod;
  });
  return withStringsXml(iosConfig, (mod) => {
    mod.modResults = AndroidConfig.Strings.setStringItem(
      [AndroidConfig.Resources.buildResourceItem({ name: 'app_name', value: name })],
      mod.modResults,
    );
    return mod;
  });
};

export default withHomeScreenName;
