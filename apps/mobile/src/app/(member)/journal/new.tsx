export { NewEntryScreen as default } from '@/features/journal/new-entry-screen';
