import { AndroidConfig, CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const RESET_INTENT_KOTLIN = `    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = Intent.makeMainActivity(componentName)
    }`;

/**
 * Android creates an activity with its task's first intent when it restores the task or reopens it from Recents. That
 * intent's file has been imported already, so a plain one replaces it before the Expo modules read it.
 */
const withLaunchIntentReset: ConfigPlugin = (expoConfig) =>
  withMainActivity(expoConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      tag: 'launch-intent-reset',
      src: AndroidConfig.CodeMod.addImports(config.modResults.contents, ['android.content.Intent'], false),
      newSrc: RESET_INTENT_KOTLIN,
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return config;
  });

export default withLaunchIntentReset;
