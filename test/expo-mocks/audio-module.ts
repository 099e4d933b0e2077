interface MockPlayer {
  loop: boolean;
  isPlaying: boolean;
  /** Set when the module pauses the player for the background. As on iOS, `pause` does not clear it. */
  wasPlaying: boolean;
  readonly play: () => void;
  readonly pause: () => void;
  readonly release: () => void;
}

/** Models the players and the lifecycle handlers of expo-audio's `AudioModule.swift`. */
export function createAudioModule() {
  const players = new Set<MockPlayer>();
  const listAudiblePlayers = () => [...players].filter(({ isPlaying }) => isPlaying);

  function setPlaying(player: MockPlayer, isPlaying: boolean): void {
    if (!players.has(player)) throw new Error('The player is already released');
    player.isPlaying = isPlaying;
  }

  return {
    listAudiblePlayers,

    createPlayer(): MockPlayer {
      const player: MockPlayer = {
        loop: false,
        isPlaying: false,
        wasPlaying: false,
        play: () => setPlaying(player, true),
        pause: () => setPlaying(player, false),
        release: () => players.delete(player),
      };
      players.add(player);
      return player;
    },

    enterBackground(): void {
      for (const player of listAudiblePlayers()) Object.assign(player, { isPlaying: false, wasPlaying: true });
    },

    enterForeground(): void {
      for (const player of players) {
        if (player.wasPlaying) Object.assign(player, { isPlaying: true, wasPlaying: false });
      }
    },
  };
}
