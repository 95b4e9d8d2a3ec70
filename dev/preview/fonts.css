@font-face { font-family: 'CommitMono-400Regular'; src: url('../../assets/fonts/CommitMono-400Regular.otf'); }
@font-face { font-family: 'CommitMono-700Regular'; src: url('../../assets/fonts/CommitMono-700Regular.otf'); }
@font-face { font-family: 'DepartureMono-Regular'; src: url('../../assets/fonts/DepartureMono-Regular.otf'); }
