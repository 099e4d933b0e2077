import { AndroidConfig, CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const METHODS_KOTLIN = `  private fun normalizeTextShare(shareIntent: Intent) {
    if (shareIntent.action != Intent.ACTION_SEND) return
    @Suppress("DEPRECATION")
    val fileUri = shareIntent.getParcelableExtra<Uri>(Intent.EXTRA_STREAM)
    if (fileUri != null && shareIntent.type != "text/plain") return
    val hasTextFile = fileUri != null && contentResolver.getType(fileUri)?.startsWith("text/") == true
    val text = shareIntent.getCharSequenceExtra(Intent.EXTRA_TEXT)
    if (hasTextFile || text.isNullOrBlank()) {
      shareIntent.setType("application/octet-stream")
    } else {
      shareIntent.setType("text/plain").putExtra(Intent.EXTRA_TEXT, text.toString())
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
 * expo-sharing reads only a `String` in `EXTRA_TEXT` of a `text/plain` share, and only `EXTRA_STREAM` of any other. So
 * styled text and Markdown without a file become the former, and a `.txt` file, even with a caption, the latter.
 */
const withPlainTextShares: ConfigPlugin = (expoConfig) =>
  withMainActivity(expoConfig, (config) => {
    config.modResults.contents = INSERTIONS.reduce(
      (src, insertion) => CodeGenerator.mergeContents({ ...insertion, src, offset: 0, comment: '    //' }).contents,
      AndroidConfig.CodeMod.addImports(
        config.modResults.contents,
        ['android.content.Intent', 'android.net.Uri'],
        false,
      ),
    );
    return config;
  });

export default withPlainTextShares;
