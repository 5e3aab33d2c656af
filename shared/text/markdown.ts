/** Marks that only style the text. A heading becomes a paragraph, and every bullet becomes "•". */
const MARKS: [RegExp, string][] = [
  [/^(?:```|~~~)\w*$/gm, ""],
  [/^(?:[-*_=] ?){3,}$/gm, ""],
  [/^\|?(?: ?:?-{3,}:? ?\|)+(?: ?:?-{3,}:?)?$\n?/gm, ""],
  [/^(?:> ?)+(?![\d=])/gm, ""],
  [/^#{1,6} (.*?)(?: #+)?$/gm, "\n$1\n"],
  [/^[-*+–—·] (?:\[[ xX]\] )?/gm, "• "],
  [/ ?[•◦▪‣⁃●○■□☐✓] ?/g, "\n• "],
  [/^\| ?(.*?) ?\|$/gm, "• $1"],
  [/ \| /g, ", "],
  [/!?\[([^[\]\n]+)\]\([^()\s]+\)/g, "$1"],
  [/<((?:https?:\/\/|[\w.+-]+@)[^<>\s]+)>/g, "$1"],
  [/<br ?\/?>/gi, "\n"],
  [/<\/?(?:b|i|u|p|em|strong|code|span|div)>/gi, ""],
  [/(?<![\w*~])(\*{1,3}|_{1,3}|~~)(?![\s*_~])([^\n]{1,300}?)(?<![\s*_~])\1(?![\w*~])/g, "$2"],
  [/`([^`\n]+)`/g, "$1"],
  [/(?<=\w)`(?=\w)/g, "'"],
  // Faces are as silent as emoji.
  [/(?:^| )(?:[:;]-?[()DP]|<3|\^_?\^)(?=$|[\s.,!?])(?! [a-z])/gm, ""],
];

export function stripMarkdown(text: string): string {
  // A bullet that already starts a line must not leave a blank line, which would end the paragraph.
  return MARKS.reduce((plain, [pattern, kept]) => plain.replace(pattern, kept), text).replace(
    /\n+• /g,
    (bullet) => bullet.replace("\n\n", "\n"),
  );
}
