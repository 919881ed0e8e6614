package caption

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAudioBuffer_DropsOldestAudioWhenFull(t *testing.T) {
	t.Parallel()
	buffer := newAudioBuffer()
	newestAudio := bytes.Repeat([]byte{2}, maxBufferedBytes)

	buffer.appendAudio([]byte{1, 1})
	buffer.appendAudio(newestAudio)

	assert.Equal(t, newestAudio, buffer.takeAudio())
}

func TestAudioBuffer_IsNotReadyOnceEmptied(t *testing.T) {
	t.Parallel()
	buffer := newAudioBuffer()
	buffer.appendAudio([]byte{1, 1})

	buffer.takeAudio()

	assert.Empty(t, buffer.ready)
}
