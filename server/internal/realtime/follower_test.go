package realtime_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/ratelimit"
	"versicle/server/internal/realtime"
	"versicle/server/internal/socketclient"
)

func TestFollowCode_IgnoresCaseAndSpaces(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)

	follower := livetest.Dial(t, room.Server.URL, socketclient.Auth{"followCode": " " + strings.ToLower(room.FollowCode), "language": nil})

	assert.Equal(t, live.RoleFollower, follower.WaitForRev(0).Role)
}

func TestFollowCode_GuessingIsThrottledWhileACongregationOnTheSameAddressJoins(t *testing.T) {
	t.Parallel()
	room, _ := livetest.StartRoomWithFakeClock(t)
	guessCode := func(index int) string {
		return livetest.Dial(t, room.Server.URL, socketclient.Auth{"followCode": fmt.Sprintf("%06d", index)}).WaitForRefusal()
	}
	room.ConnectFollower()
	for index := range ratelimit.MaxWrongCodes {
		require.Equal(t, apierror.CodeUnknown, guessCode(index))
	}

	for range 499 {
		livetest.Dial(t, room.Server.URL, socketclient.Auth{"followCode": room.FollowCode})
	}

	room.Operator.WaitForFollowerCount(500)
	assert.Equal(t, apierror.CodeRateLimited, guessCode(ratelimit.MaxWrongCodes))
}

func TestFollowerLanguage_IsCountedInThePresence(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	room.ConnectFollower().EmitWithAck(realtime.EventFollowerLanguage, realtime.FollowerLanguage{Language: new("es")})
	room.ConnectReader("es")
	room.ConnectFollower()

	assert.Equal(t, map[string]int{"es": 2}, room.Operator.WaitForFollowerCount(3).FollowerLanguages)
}

func TestFollowerLanguage_IsLimitedPerRoom(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)

	for index := range 70 {
		room.ConnectReader(fmt.Sprintf("x-%d", index))
	}

	assert.Len(t, room.Operator.WaitForFollowerCount(70).FollowerLanguages, 63)
}

func TestFollower_WhoJoinsAsTheLastOneLeavesGetsUpdates(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A", "B")
	follower := room.ConnectFollower()

	for index := range 50 {
		go follower.Close()
		follower = room.ConnectFollower()

		require.Equal(t, index%2, follower.WaitForRev(room.ShowSlide(item, index%2).Rev).SlideIndex)
	}
}
