export const speaker = { mode: undefined, played: [] };

export const setAudioModeAsync = async (mode) => void (speaker.mode = mode);

/** As on a phone, a player that has reached its end is silent until it is sent back to the start. */
export function createAudioPlayer(file) {
  let ended = false;
  return {
    seekTo: async (seconds) => void (ended &&= seconds > 0),
    play() {
      if (!ended) speaker.played.push(file);
      ended = true;
    },
  };
}
