export { NotFoundRedirect as default } from '@/root/NotFoundRedirect';
