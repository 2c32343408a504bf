package apitest

var deviationSamples = []Sample{}
