package media

import (
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"versicle/server/internal/auth"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/mediaslide"
	"versicle/server/internal/mediaurl"
)

type handlers struct {
	store    *Store
	signer   mediaurl.Signer
	sessions *auth.Sessions
}

// Register adds the media operations.
func Register(api *httpapi.API, store *Store, signer mediaurl.Signer, sessions *auth.Sessions) {
	h := handlers{store: store, signer: signer, sessions: sessions}
	stringSchema := &huma.Schema{Type: huma.TypeString}
	binarySchema := &huma.Schema{Type: huma.TypeString, Format: "binary"}
	formSchema := &huma.Schema{
		Type: huma.TypeObject, Required: []string{fileFieldName}, Properties: map[string]*huma.Schema{fileFieldName: binarySchema},
	}
	fileContent := map[string]*huma.MediaType{"image/*": {Schema: binarySchema}, "video/*": {Schema: binarySchema}}

	api.RegisterStream(httpapi.Operation{
		ID: "uploadMedia", Method: http.MethodPost, Path: "/media",
		Summary: "Upload or replace the file of a media slide", Access: httpapi.AccessVolunteer,
	}, huma.Operation{
		Parameters:  []*huma.Param{{Name: "mediaSlideId", In: "query", Required: true, Schema: stringSchema}},
		RequestBody: &huma.RequestBody{Required: true, Content: map[string]*huma.MediaType{"multipart/form-data": {Schema: formSchema}}},
		Responses: map[string]*huma.Response{
			"200": httpapi.DescribeJSONResponse[mediaslide.MediaSlide](api, "The slide with its new storagePath"),
		},
	}, h.uploadFile)

	api.RegisterStream(httpapi.Operation{
		ID: "downloadMedia", Method: http.MethodGet, Path: "/media/{id}",
		Summary: "Download a file with its owner's session or with its signature", Access: httpapi.AccessPublic,
	}, huma.Operation{
		Parameters: []*huma.Param{
			{Name: "id", In: "path", Required: true, Schema: stringSchema, Description: "The slide's storagePath."},
			{Name: "signature", In: "query", Schema: stringSchema},
			{Name: "Range", In: "header", Schema: stringSchema},
		},
		Responses: map[string]*huma.Response{
			"200": {Description: "The whole file", Content: fileContent},
			"206": {Description: "The requested range", Content: fileContent},
		},
	}, h.downloadFile)

	httpapi.Register(api, httpapi.Operation{
		ID: "getMediaLink", Method: http.MethodGet, Path: "/media/{id}/link",
		Summary: "Get the signed URL of a file", Access: httpapi.AccessVolunteer,
	}, h.getLink)
}
