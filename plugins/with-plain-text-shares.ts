import { AndroidConfig, CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const METHODS_KOTLIN = `  private fun normalizeTextShare(shareIntent: Intent) {
    if (shareIntent.action != Intent.ACTION_SEND || shareIntent.type != "text/plain") return
    val text = shareIntent.getCharSequenceExtra(Intent.EXTRA_TEXT)
    if (text.isNullOrBlank()) {
      shareIntent.setType("application/octet-stream")
    } else {
      shareIntent.putExtra(Intent.EXTRA_TEXT, text.toString())
    }
  }

  override fun onNewIntent(intent: Intent) {
    normalizeTextShare(intent)
    super.onNewIntent(intent)
  }`;

const INSERTIONS = [
  { tag: 'text-share-methods', anchor: /override fun onCreate\(/, newSrc: METHODS_KOTLIN },
  { tag: 'text-share-launch', anchor: /super\.onCreate\(/, newSrc: '    normalizeTextShare(intent)' },
];

/**
 * Of a `text/plain` share, expo-sharing reads only an `EXTRA_TEXT` that is a `String`. So styled text is converted to
 * one, and a shared `.txt` file gets a type for which the library reads `EXTRA_STREAM`.
 */
const withPlainTextShares: ConfigPlugin = (expoConfig) =>
  withMainActivity(expoConfig, (config) => {
    config.modResults.contents = INSERTIONS.reduce(
      (src, insertion) => CodeGenerator.mergeContents({ ...insertion, src, offset: 0, comment: '    //' }).contents,
      AndroidConfig.CodeMod.addImports(config.modResults.contents, ['android.content.Intent'], false),
    );
    return config;
  });

export default withPlainTextShares;
