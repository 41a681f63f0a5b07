const UNITS = ['B', 'KB', 'MB', 'GB'];
const UNIT_STEP = 1024;

const getUnitIndex = sizeBytes =>
  Math.max(
    0,
    UNITS.findLastIndex((unit, index) => sizeBytes >= UNIT_STEP ** index),
  );

const formatAmount = (sizeBytes, unitIndex) => {
  const amount = sizeBytes / UNIT_STEP ** unitIndex;
  return Number(amount.toFixed(amount < 10 ? 1 : 0));
};

/** "0 B", "2.4 MB" or "48 MB". */
export const formatFileSize = sizeBytes => {
  const unitIndex = getUnitIndex(sizeBytes);
  return `${formatAmount(sizeBytes, unitIndex)} ${UNITS[unitIndex]}`;
};

/** "31 of 48 MB". */
export const formatPartialSize = (partBytes, sizeBytes) =>
  `${formatAmount(partBytes, getUnitIndex(sizeBytes))} of ${formatFileSize(sizeBytes)}`;
