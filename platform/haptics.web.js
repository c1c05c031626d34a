export const tapOfSuccess = () => {};
