// Keeps time for lib/timers/after.ts.
onmessage = ({ data: { id, ms } }) => setTimeout(() => postMessage(id), ms);
