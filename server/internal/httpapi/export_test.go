package httpapi

// NewRouter lets tests list the registered routes.
var NewRouter = newRouter
