function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** A phrase after one of these is what the task is about: "the 6pm class", "notes from Monday". */
export const OBJECT_MARKERS = createWordSet(`
  a an the my our your his their its each every per last past previous other some any next
  about of from to since until till til after than with re regarding between through thru except
  into or not was dated called named
`);

/** These open a new part of the sentence, so a phrase before one does not modify it. */
export const CONNECTORS = createWordSet(`
  at on in by for with w/ without to from about re regarding before after until till during between
  around near via over and but so then if when while because unless as or the a an my our
  i we please pls latest sharp instead again too first only anyway asap online downtown outside
  bring ask remember don't dont
`);

/** A phrase that opens the line does not modify one of these: "Monday call the bank". */
export const TASK_VERBS = createWordSet(`
  add apply arrange attend bake book buy call cancel change charge check clean clear collect confirm
  cook do draft drive drop e-mail email feed fetch file fill find finish fix fly get give go have
  help leave mail make meet message move mow order organise organize pack pay phone pick plan post
  practice practise prep prepare print put read register remind renew reply return review ring run
  schedule see sell send set sign sort start study submit take talk tell text tidy update vacuum
  visit walk wash watch water write
`);

/** A number after one of these is a label or a measure: "part 1/2", "ratio 1:10". */
export const NUMBER_LABELS = createWordSet(`
  apartment apt chapter chapters day episode exercise flat grade in lesson level no number page
  pages part question questions rate rated rating ratio room scale score scored section session
  size step unit verse version volume week year
`);

/** With a weekday these form the name of a day: "Black Friday". */
export const HOLIDAY_QUALIFIERS = createWordSet(`
  ash black blue bowl cyber easter fat giving good happy holy maundy mothering palm pancake remembrance shrove
  super taco whit
`);

export function getLastWord(text: string): string {
  return text.trimEnd().split(/\s/).at(-1) ?? '';
}

/** Omits trailing punctuation. */
export function getFirstWord(text: string): string {
  return /^[^\s,.;:!?)]*/.exec(text.trimStart())?.[0] ?? '';
}

export function endsWithWord(text: string, words: ReadonlySet<string>): boolean {
  return words.has(getLastWord(text).toLowerCase());
}

export function startsWithWord(text: string, words: ReadonlySet<string>): boolean {
  return words.has(getFirstWord(text).toLowerCase());
}
