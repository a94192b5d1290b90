export { JournalSearchScreen as default } from '@/features/journal/journal-search-screen';
