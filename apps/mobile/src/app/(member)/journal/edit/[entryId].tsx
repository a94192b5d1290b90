export { EditEntryScreen as default } from '@/features/journal/edit-entry-screen';
