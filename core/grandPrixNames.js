export const grandPrixName = ({name}, _locale) => name;
