export { noticeOutcome } from '../stores/noticeStore';
