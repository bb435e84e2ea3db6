/** The form part that expo/fetch encodes. It rejects React Native's `{uri, name, type}`. */
export const createUploadPart = ({ name, type, bytes }) => ({
  name,
  type,
  bytes: async () => bytes,
});
