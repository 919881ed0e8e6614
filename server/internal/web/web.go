// Package web serves the built display, follower and control panel pages.
package web

import (
	"io/fs"
	"os"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
)

const (
	// Vite puts a content hash in the name of every file under assets/.
	hashedAssetPrefix     = "assets/"
	immutableCacheControl = "public, max-age=31536000, immutable"
	// assetCacheDuration is how long a hashed asset stays compressed in memory.
	assetCacheDuration = time.Hour
)

type page struct {
	fileName string
	routes   []string
	// isOutput marks a page that only shows lyrics. It may be framed, and search engines must not index it.
	isOutput bool
}

var pages = []page{
	{fileName: "index.html", routes: []string{"/", "/app", "/app/+"}},
	{fileName: "display.html", routes: []string{"/display"}, isOutput: true},
	{fileName: "follower.html", routes: []string{"/f", "/f/+"}, isOutput: true},
}

// Register serves the files in directory. Its last route matches every path, so call it after all operations are added.
func Register(router fiber.Router, directory, publicURL string) {
	files := os.DirFS(directory)
	for _, page := range pages {
		setHeaders := newHeaderMiddleware(publicURL, page.isOutput)
		for _, route := range append([]string{"/" + page.fileName}, page.routes...) {
			router.Get(route, setHeaders, func(c fiber.Ctx) error { return sendFile(c, files, page.fileName) })
		}
	}
	router.Get("/*", func(c fiber.Ctx) error { return sendFile(c, files, c.Params("*")) })
}

// CheckDirectory returns an error if a page is missing from directory.
func CheckDirectory(directory string) error {
	for _, page := range pages {
		if _, err := fs.Stat(os.DirFS(directory), page.fileName); err != nil {
			return err
		}
	}
	return nil
}

func sendFile(c fiber.Ctx, files fs.FS, name string) error {
	if info, err := fs.Stat(files, name); err != nil || info.IsDir() {
		return fiber.ErrNotFound
	}
	// With an fs.FS, compressed copies are kept in memory, so the directory can be read-only.
	options := fiber.SendFile{FS: files, Compress: true}
	cacheControl := "no-cache"
	if strings.HasPrefix(name, hashedAssetPrefix) {
		options.CacheDuration, cacheControl = assetCacheDuration, immutableCacheControl
	}
	if err := c.SendFile(name, options); err != nil {
		return err
	}
	c.Set(fiber.HeaderCacheControl, cacheControl)
	return nil
}
