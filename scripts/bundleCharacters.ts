import ICON_CODE_POINTS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

const ESCAPE_PATTERN = /\\(x[0-9a-f]{2}|u[0-9a-f]{4})/gi;
/** A quoted name, unless it is a key of the icon font's own table of code points. */
const NAME_LITERAL_PATTERN = /(?<=["'`])[a-z0-9-]+(?=["'`](?!:\d{5}))/g;

/** The printable characters of `bundle`, escaped or not, and their capitals. */
export function listTextCharacters(bundle: string): string {
  const text = bundle.replace(ESCAPE_PATTERN, (_escape, code: string) =>
    String.fromCharCode(parseInt(code.slice(1), 16)),
  );
  return [...new Set(text + text.toUpperCase())].sort().join('').replace(/\p{C}/gu, '');
}

/** The icons that `bundle` names. Each brings its outline, whose name can be built at run time. */
export function listIconCharacters(bundle: string): string {
  const literals = new Set(bundle.match(NAME_LITERAL_PATTERN));
  return Object.entries(ICON_CODE_POINTS)
    .filter(([name]) => literals.has(name) || literals.has(name.replace(/-outline$/, '')))
    .map(([, codePoint]) => String.fromCodePoint(codePoint))
    .join('');
}
