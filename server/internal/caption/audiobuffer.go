package caption

import "sync"

// maxBufferedBytes is 3 s of audio. Captions that are later than that are of no use to a listener.
const maxBufferedBytes = 3 * 32_000

// audioBuffer holds the newest audio that the recogniser has not taken yet.
type audioBuffer struct {
	// ready receives a value after audio is appended.
	ready chan struct{}

	mutex sync.Mutex
	pcm   []byte
}

func newAudioBuffer() *audioBuffer {
	return &audioBuffer{ready: make(chan struct{}, 1)}
}

func (b *audioBuffer) appendAudio(pcm []byte) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.pcm = append(b.pcm, pcm...)
	b.pcm = b.pcm[max(0, len(b.pcm)-maxBufferedBytes):]
	select {
	case b.ready <- struct{}{}:
	default:
	}
}

// takeAudio empties the buffer and withdraws its ready signal.
func (b *audioBuffer) takeAudio() []byte {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	select {
	case <-b.ready:
	default:
	}
	pcm := b.pcm
	b.pcm = nil
	return pcm
}
