export { SessionExerciseScreen as default } from '@/features/session/session-exercise-screen';
