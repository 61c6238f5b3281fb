export { NoteDialog } from './NoteDialog';
export { TagChip } from './TagChip';
export { TagChips, TagChipsView } from './TagChips';
export { TagDialog } from './TagDialog';
export { TagLine, tagsInWords } from './TagLine';
export { TagSettings } from './TagSettings';
