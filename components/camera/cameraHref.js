export const getCameraHref = (sessionId, { phase, angle, isExtra }) =>
  `/session/${sessionId}/camera?phase=${phase}&angle=${angle}&isExtra=${isExtra}`;
