export { CountryScreen as default } from '@/features/settings/country-screen';
