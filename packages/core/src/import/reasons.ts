/** Why a task was adjusted or skipped. The preview shows these sentences. */
export const REASONS = {
  deleted: 'It was deleted in the other app.',
  empty: 'It has no title and no notes.',
  laterOccurrence: 'It is a later occurrence of a task that now repeats.',
  finishedSeries: 'Its repeats have ended, and each occurrence is imported by itself.',
  unreadableTask: 'It is damaged and could not be read.',
  unknownRowType: 'Its TYPE is not task, note or section.',
  totalRow: 'It adds up the other rows.',
  notTaskFile: 'This file in the ZIP holds no tasks.',

  missingTitle: 'It has no title, so it was given one.',
  longTitle: 'The title was shortened. The whole title is in the notes.',
  longNotes: 'The notes are long, so they continue in an attached note.',
  longName: 'A list or tag name was shortened. The whole name is in the notes.',
  tooManyTags: 'It has more than 50 tags. The rest are in the notes.',
  cancelled: 'It was cancelled in the other app, so it is marked as done.',
  missingParent: 'Its parent task is missing, so it is a task of its own.',
  deepSubTask: 'It was nested more deeply, so it is now a sub-task of the top task.',
  subTaskDetails: 'A sub-task cannot hold all its details, so they are in its task’s notes.',
  attachedFiles: 'Its attached files cannot be imported.',
  projectComment: 'It is a comment on the project, so it is a task of its own.',
  relativeDate: 'Its date is not a full date, so it was worked out from today.',
  unreadableDate: 'A date could not be read, so it is in the notes.',
  unreadableValue: 'A value has no match in Fernday, so it is in the notes.',
  unsupportedRepeat: 'Fernday cannot repeat it in this way, so the rule is in the notes.',
  simplifiedRepeat: 'Its repeat cannot leave out days, so the days to leave out are in the notes.',
  undatedRepeat: 'It repeats, and the file gives no next date, so that was worked out from today.',
  extraCells: 'The row has more cells than the header. The extra ones are in the notes.',
  splitTitle: 'Commas had split its title across columns, so it was joined again.',
} as const;

export type Reason = keyof typeof REASONS;
