export { MemoriesScreen as default } from '@/features/memories/memories-screen';
