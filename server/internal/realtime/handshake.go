package realtime

import (
	"context"
	"fmt"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/live"
	"versicle/server/internal/room"
	"versicle/server/internal/secret"
	"versicle/server/internal/socketio"
)

var authDecoder = socketio.NewDecoder[SocketAuth]()

// identity is what a handshake established. Exactly one of sessionID, displayID and followCode is set.
type identity struct {
	// roomID and role are empty for an unpaired display.
	roomID           string
	role             string
	sessionID        string
	displayID        string
	displayTokenHash string
	followCode       string
	language         string
}

// authenticateSocket is the connection middleware. It runs on the connection's reader, which must
// stay free to receive heartbeats.
func (h *Hub) authenticateSocket(connection *socket.Socket, next func(*socket.ExtendedError)) {
	go func() {
		refusal := h.runTask(func(ctx context.Context) error {
			authenticated, err := h.resolveIdentity(ctx, connection)
			connection.SetData(authenticated)
			return err
		})
		if refusal != nil {
			next(socket.NewExtendedError(refusal.Message, refusal))
			return
		}
		next(nil)
	}()
}

func (h *Hub) resolveIdentity(ctx context.Context, connection *socket.Socket) (identity, error) {
	credential, err := authDecoder.Decode(connection.Handshake().Auth)
	switch {
	case err != nil:
		return identity{}, err
	case credential.Token != "":
		return h.authenticateOperator(ctx, credential)
	case credential.DisplayToken != "":
		return h.authenticateDisplay(ctx, credential.DisplayToken)
	case credential.FollowCode != "":
		return h.authenticateFollower(ctx, credential, socketio.GetClientIP(connection))
	default:
		return identity{}, apierror.Unauthorized()
	}
}

func (h *Hub) authenticateOperator(ctx context.Context, credential SocketAuth) (identity, error) {
	principal, err := h.Sessions.Authenticate(ctx, credential.Token)
	if err != nil {
		return identity{}, err
	}
	if _, err := room.GetVisible(auth.WithPrincipal(ctx, principal), h.DB, credential.RoomID); err != nil {
		return identity{}, err
	}
	return identity{roomID: credential.RoomID, role: live.RoleOperator, sessionID: principal.SessionID}, nil
}

func (h *Hub) authenticateDisplay(ctx context.Context, token string) (identity, error) {
	display, err := h.Displays.Authenticate(ctx, token)
	if err != nil {
		return identity{}, err
	}
	return identity{roomID: display.RoomID, role: display.Role, displayID: display.ID, displayTokenHash: secret.Hash(token)}, nil
}

func (h *Hub) authenticateFollower(ctx context.Context, credential SocketAuth, clientIP string) (identity, error) {
	code := secret.NormalizeCode(credential.FollowCode)
	if err := h.CodeGuard.Check(clientIP, code); err != nil {
		return identity{}, err
	}
	// A congregation reconnects all at once after a restart, and shares each query.
	result, err, _ := h.followCodeLookups.Do(code, func() (any, error) {
		var roomID string
		err := h.DB.WithContext(ctx).Model(&room.Room{}).Where("follow_code = ?", code).Select("id").Scan(&roomID).Error
		return roomID, err
	})
	if err != nil {
		return identity{}, fmt.Errorf("look up follow code: %w", err)
	}
	roomID := result.(string)
	h.CodeGuard.Record(clientIP, code, roomID != "")
	if roomID == "" {
		return identity{}, apierror.UnknownCode()
	}
	return identity{roomID: roomID, role: live.RoleFollower, followCode: code, language: emptyIfNil(credential.Language)}, nil
}

func emptyIfNil(value *string) string {
	if value == nil {
		return ""
	}
	return *value
}
