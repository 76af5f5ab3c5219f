export { usePickBackup as usePickCopy } from '../backup/usePickBackup';
