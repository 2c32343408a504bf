package apitest

var siteSamples = []Sample{}
